from tenring.marketplace.routes import orders, products, seller

blueprints = [products.blueprint, orders.blueprint, seller.blueprint]
