from tenring.core.blueprint import ApiBlueprint

blueprints: list[ApiBlueprint] = []
