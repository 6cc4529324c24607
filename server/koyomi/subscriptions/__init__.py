"""Subscription dates and the access that they grant."""
