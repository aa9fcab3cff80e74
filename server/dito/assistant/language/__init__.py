"""Text analysis that needs no database. `parser.parse_message` runs the stages in order."""
