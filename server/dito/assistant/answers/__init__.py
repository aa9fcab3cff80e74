"""Answers from the user's own data, read through the selectors that the screens use."""
