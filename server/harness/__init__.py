"""Temporary databases and server processes for the tests, benchmarks and fault runs."""
