from tenring.eligibility.documents import routes as document_routes
from tenring.eligibility.waivers import signature_routes, template_routes

blueprints = [document_routes.blueprint, signature_routes.blueprint, template_routes.blueprint]
