from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_in_parallel(function, arguments):
    """Call `function` with each of `arguments` on its own thread, starting all at once."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
