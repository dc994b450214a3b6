from collections import Counter

from linnet.schemas import Schema


def list_subclasses(base_class):
    return {
        descendant
        for subclass in base_class.__subclasses__()
        for descendant in (subclass, *list_subclasses(subclass))
    }


def test_no_two_schemas_share_an_openapi_component_name():
    counts_by_name = Counter(schema.__name__ for schema in list_subclasses(Schema))

    assert [name for name, count in counts_by_name.items() if count > 1] == []
