"""Dialogue tracking that needs no database. `tracker.interpret_message` is the entry point."""
