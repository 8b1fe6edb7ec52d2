import pkgutil

from tests import fixtures

pytest_plugins = [
    f"{fixtures.__name__}.{module.name}" for module in pkgutil.iter_modules(fixtures.__path__)
]
