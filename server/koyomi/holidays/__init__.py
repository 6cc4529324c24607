"""Public holidays with operator corrections."""
