from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def get_refusal(response):
    """Return (status, code, field) of an error response."""
    body = response.json()
    return response.status_code, body.get("code"), body.get("field")


def run_concurrently(*functions):
    """Start `functions` together, each in its own thread, and return their results."""
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))
