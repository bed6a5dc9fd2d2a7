"""Keeps NumPy's and SciPy's linear algebra on one thread."""

from collections.abc import Iterator
from contextlib import contextmanager

from threadpoolctl import threadpool_limits


@contextmanager
def limit_blas_threads() -> Iterator[None]:
    """Apply the limit to the whole process, as a context manager or a decorator.

    The matrices here are small, and BLAS workers spin while they wait: on a busy machine a
    threaded factorization is slower than a serial one and takes CPU time from other requests.
    """
    with threadpool_limits(limits=1, user_api="blas"):
        yield
