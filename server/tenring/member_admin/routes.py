from tenring.member_admin.certification_types import routes as certification_types
from tenring.member_admin.members import routes as members

blueprints = [certification_types.blueprint, members.blueprint]
