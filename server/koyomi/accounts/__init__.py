"""User accounts and their deletion."""
