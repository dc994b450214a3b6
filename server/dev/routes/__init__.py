"""The /dev routes. Each module of this package has a `blueprint`."""
