from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from app.database.table_base import TableBase

SELECT_CHECKS = text(
    "SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint"
    " WHERE contype = 'c' AND connamespace = CAST(:schema AS regnamespace) ORDER BY conname"
)


def find_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), TableBase.metadata)


async def test_migrations_build_the_tables_of_the_models(engine):
    async with engine.connect() as connection:
        assert await connection.run_sync(find_schema_differences) == []


async def test_migrations_build_the_check_constraints_of_the_models(engine):
    """Alembic does not compare check constraints, which include the values of each enum."""
    async with engine.connect() as connection:
        await connection.execute(text("CREATE SCHEMA models"))
        await connection.execute(text("SET LOCAL search_path = models, public"))
        await connection.run_sync(TableBase.metadata.create_all, checkfirst=False)

        migrated_checks = await connection.execute(SELECT_CHECKS, {"schema": "public"})
        expected_checks = await connection.execute(SELECT_CHECKS, {"schema": "models"})

        assert migrated_checks.all() == expected_checks.all()
