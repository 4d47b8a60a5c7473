export const browserFiles = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' })
      input.addEventListener('cancel', () => resolve(null))
      input.addEventListener('change', () => {
        const [file] = input.files
        resolve({ name: file.name, size: file.size, formPart: file })
      })
      input.click()
    }),
  saveTemporaryFile: ({ content }) => URL.createObjectURL(new Blob([content])),
}
