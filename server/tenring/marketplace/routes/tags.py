# Stock connects listings, orders and sales, so a write to one refetches all three in the app.
MARKETPLACE_TAGS = ["products", "orders", "seller"]
