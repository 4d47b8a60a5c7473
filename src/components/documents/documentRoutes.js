export function buildEditorRoute(params) {
  return { pathname: '/documents/edit', params }
}

export function buildDraftRoute({ id, type }) {
  return type === 'sale' ? `/sale?draftId=${id}` : buildEditorRoute({ type, draftId: id })
}

export function buildDuplicateRoute({ id, type }) {
  return type === 'sale' ? `/sale?duplicateId=${id}` : buildEditorRoute({ type, duplicateId: id })
}
