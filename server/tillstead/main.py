import gc
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

import tillstead.models  # noqa: F401  (resolves the foreign keys between features)
from tillstead.accounting.routers import accounts, journals
from tillstead.audit import router as audit
from tillstead.auth.routers import account, invites, sessions
from tillstead.balances import router as balances
from tillstead.business import router as business
from tillstead.catalog.routers import changes, price_overrides, products, tax_rates
from tillstead.contacts import router as contacts
from tillstead.core import router as health
from tillstead.core.error_handlers import ErrorResponse, register_error_handlers
from tillstead.core.request_limits import RequestLimitMiddleware
from tillstead.core.settings import get_settings
from tillstead.dashboards import router as dashboards
from tillstead.documents import router as documents
from tillstead.events import router as events
from tillstead.events.listener import run_event_listener
from tillstead.exports import router as exports
from tillstead.imports import router as imports
from tillstead.inventory import router as inventory
from tillstead.members import router as members
from tillstead.onboarding.routers import financial_mode, registration
from tillstead.pos.routers import units, warehouses
from tillstead.reports.routers import pos_summaries, reconciliation, statements
from tillstead.staff.routers import agent_sales, attendance, compensation, locations

GC_ALLOCATION_THRESHOLD = 50_000
ROUTER_MODULES = (
    *(health, registration, sessions, account, invites, business, financial_mode, members),
    *(pos_summaries, units, warehouses, contacts, balances),
    *(tax_rates, products, price_overrides, changes, inventory, documents),
    *(accounts, journals, statements, reconciliation, audit, dashboards),
    *(attendance, locations, compensation, agent_sales, imports, exports, events),
)

app = FastAPI(
    title="Tillstead",
    version=version("tillstead"),
    lifespan=run_event_listener,
    responses={"4XX": {"model": ErrorResponse}},
    generate_unique_id_function=lambda route: route.name,
    # The interactive pages load scripts from third-party hosts. /openapi.json stays available.
    docs_url=None,
    redoc_url=None,
)
register_error_handlers(app)
app.add_middleware(RequestLimitMiddleware)
app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=3)
app.add_middleware(
    CORSMiddleware,
    allow_origins=get_settings().cors_origins,
    allow_methods=["*"],
    allow_headers=["Authorization"],
)
for module in ROUTER_MODULES:
    app.include_router(module.router)

# The collector would otherwise rescan the application's long-lived objects several times a request.
gc.freeze()
gc.set_threshold(GC_ALLOCATION_THRESHOLD)
