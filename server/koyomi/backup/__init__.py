"""Backup storage: records, photo files and the single-writer protocol."""
