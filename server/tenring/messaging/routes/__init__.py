from tenring.messaging.routes import blocks, messages, threads

blueprints = [blocks.blueprint, messages.blueprint, threads.blueprint]
