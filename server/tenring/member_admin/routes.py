from tenring.member_admin.certification_types import routes as certification_types
from tenring.member_admin.families import routes as families
from tenring.member_admin.imports import routes as imports
from tenring.member_admin.invitations import routes as invitations
from tenring.member_admin.members import routes as members

blueprints = [
    certification_types.blueprint,
    families.blueprint,
    imports.blueprint,
    invitations.blueprint,
    members.blueprint,
]
