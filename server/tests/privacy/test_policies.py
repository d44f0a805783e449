from tenring.core.models import Base
from tenring.privacy.service import MODULES_BY_SECTION
from tenring.users.models import User


def list_tables_with_policy():
    return {name for module in MODULES_BY_SECTION.values() for name in module.DELETION_POLICIES}


def test_every_table_that_references_users_has_deletion_policy():
    referencing_tables = {
        table.name
        for table in Base.metadata.tables.values()
        if any(foreign_key.references(User.__table__) for foreign_key in table.foreign_keys)
    }

    assert referencing_tables - list_tables_with_policy() == set()


def test_every_deletion_policy_names_existing_table():
    assert list_tables_with_policy() - set(Base.metadata.tables) == set()
