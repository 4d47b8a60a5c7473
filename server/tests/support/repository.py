import json
from pathlib import Path

REPOSITORY_DIRECTORY = Path(__file__).parents[3]


def read_repository_json(path):
    return json.loads((REPOSITORY_DIRECTORY / path).read_text(encoding="utf-8"))
