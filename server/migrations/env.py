from alembic import context
from sqlalchemy import create_engine

from tillstead.core.database import get_database_url
from tillstead.models import metadata

# The application's engine has a statement timeout, which a migration may exceed.
with create_engine(get_database_url()).begin() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    context.run_migrations()
