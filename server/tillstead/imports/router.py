from typing import Annotated

from fastapi import APIRouter, File

from tillstead.auth.dependencies import AdminPrincipal
from tillstead.core.database import RequestSession
from tillstead.imports.models import ImportEntity
from tillstead.imports.runs import run_import
from tillstead.imports.schemas import ImportForm, ImportResponse

router = APIRouter(tags=["imports"])


@router.post("/import/{entity}")
def import_workbook(
    session: RequestSession,
    principal: AdminPrincipal,
    entity: ImportEntity,
    form: Annotated[ImportForm, File()],
) -> ImportResponse:
    """Preview one sheet of an XLSX file, or with `commit`, import it in one transaction.

    A refusal that another sheet, header row or mapping could resolve has `details.layout`.
    """
    return run_import(session, principal, entity, form)
