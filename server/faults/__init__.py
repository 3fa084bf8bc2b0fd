"""Breaks each dependency of a deployment under load: `python -m faults`."""
