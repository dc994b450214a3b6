from dev.config import create_isolated_settings


def create_test_settings():
    return create_isolated_settings(database_suffix="test", redis_offset=1)
