"""Fails when a model, column or check is added without the app's wording for it."""

import tillstead.models  # noqa: F401
from tests.support.factories import enable_financial_mode
from tests.support.repository import read_repository_json
from tillstead.audit.log import list_audited_columns
from tillstead.audit.models import AuditEvent
from tillstead.auth.models import AuthSession
from tillstead.business.models import Business
from tillstead.core.models import Base, Record
from tillstead.core.records import get_entity_name

UNAUDITED_RECORD_MODELS = {AuditEvent, AuthSession}


def list_audited_models():
    models = {mapper.class_ for mapper in Base.registry.mappers} - UNAUDITED_RECORD_MODELS
    return [model for model in models if issubclass(model, Record | Business)]


def test_app_names_every_audited_entity():
    entities = {get_entity_name(model) for model in list_audited_models()}

    assert entities == read_repository_json("src/locales/en/audit.json")["entities"].keys()


def test_app_formats_or_hides_every_audited_column():
    keys = {key for model in list_audited_models() for _, key, _ in list_audited_columns(model)}

    assert keys - read_repository_json("src/components/audit/auditFields.json").keys() == set()


def test_app_names_every_reconciliation_check(admin):
    enable_financial_mode(admin)

    checks = {row["check"] for row in admin.get("/reports/reconciliation")["rows"]}

    assert checks == read_repository_json("src/locales/en/audit.json")["codes"].keys()
