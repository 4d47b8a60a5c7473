"""Imports every feature's models, so that `metadata` holds all tables and foreign keys resolve."""

import tillstead.accounting.models
import tillstead.audit.models
import tillstead.auth.models
import tillstead.balances.models
import tillstead.balances.totals_models
import tillstead.business.models
import tillstead.catalog.models
import tillstead.contacts.models
import tillstead.core.models
import tillstead.documents.models
import tillstead.documents.totals_models
import tillstead.events.models
import tillstead.imports.models
import tillstead.inventory.models
import tillstead.mail.models
import tillstead.members.models
import tillstead.onboarding.models
import tillstead.pos.models
import tillstead.staff.models

metadata = tillstead.core.models.Base.metadata
