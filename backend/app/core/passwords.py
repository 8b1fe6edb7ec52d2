"""Password hashing, off the event loop."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

BCRYPT_ROUNDS = 12
# Half the cores at most, so that a burst of sign-ins leaves CPU time for other routes.
HASHING_THREAD_COUNT = max(1, (os.cpu_count() or 1) // 2)


class PasswordHasher:
    def __init__(self, rounds: int = BCRYPT_ROUNDS) -> None:
        # Plain bcrypt refuses more than 72 bytes, which is 36 Arabic letters.
        self._context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)
        self._executor = ThreadPoolExecutor(HASHING_THREAD_COUNT)

    async def hash_password(self, password: str) -> str:
        return await asyncio.wrap_future(self._executor.submit(self._context.hash, password))

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        """With password_hash=None, passlib spends the time of a real check and returns False."""
        future = self._executor.submit(self._context.verify, password, password_hash)
        return await asyncio.wrap_future(future)
