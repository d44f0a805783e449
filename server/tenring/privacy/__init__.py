"""A person's control over their own data: correcting, exporting and deleting it."""
