"""Refuses an upload that is not a readable XLSX archive, before any of its XML is parsed."""

import re
from io import BytesIO
from itertools import islice, pairwise
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from tillstead.core.errors import InvalidRequestError

MEGABYTE = 1024 * 1024
MAX_FILE_SIZE = 5 * MEGABYTE
MAX_EXPANDED_SIZE = 25 * MEGABYTE
# openpyxl builds a tree of one fragment at a time: a row, a shared string, or a whole part that
# has neither. The size of a fragment bounds its memory, and their count bounds its time.
MAX_FRAGMENT_SIZE = 2 * MEGABYTE
MAX_FRAGMENT_COUNT = 150_000
FRAGMENT_START = re.compile(rb"<(?:\w+:)?(?:row|si)\b")
UNUSED_PART = re.compile(r"xl/(media/|embeddings/|pivotCache/|externalLinks/|calcChain)")

ZIP_SIGNATURE = b"PK"
# An .xls workbook and an encrypted XLSX workbook are both OLE compound files.
OLE_SIGNATURE = bytes.fromhex("d0cf11e0a1b11ae1")
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
STRICT_NAMESPACE = b"purl.oclc.org/ooxml"
WORKSHEET_CONTENT_TYPE = b"spreadsheetml.worksheet"


class WorkbookTooLargeError(InvalidRequestError):
    def __init__(self, measure: str, limit: int) -> None:
        super().__init__("workbook_too_large", f"the workbook's {measure} exceeds {limit}")


class UnsupportedFileError(InvalidRequestError):
    def __init__(self) -> None:
        super().__init__("unsupported_file", "file is not an XLSX workbook")


def expand_archive(content: bytes, file_name: str) -> BytesIO:
    """Return an uncompressed archive of the checked parts, for openpyxl to read."""
    require_zip_file(content, file_name.lower())
    parts = read_parts(ZipFile(BytesIO(content)))
    if STRICT_NAMESPACE in parts.get("_rels/.rels", b""):
        raise InvalidRequestError("strict_workbook", "file is a Strict Open XML workbook")
    if WORKSHEET_CONTENT_TYPE not in parts.get("[Content_Types].xml", b""):
        raise UnsupportedFileError
    require_bounded_fragments(parts)
    expanded_content = BytesIO()
    with ZipFile(expanded_content, "w") as archive:
        for name, part in parts.items():
            is_sheet = name.startswith("xl/worksheets/")
            archive.writestr(name, declare_dimension(part) if is_sheet else part)
    return expanded_content


def declare_dimension(sheet: bytes) -> bytes:
    """openpyxl parses a sheet twice unless it declares a dimension. The value is never used."""
    return sheet.replace(b"<sheetData>", b'<dimension ref="A1"/><sheetData>', 1)


def require_zip_file(content: bytes, file_name: str) -> None:
    if len(content) > MAX_FILE_SIZE:
        raise InvalidRequestError("file_too_large", f"file exceeds {MAX_FILE_SIZE} bytes")
    if content.startswith(ZIP_SIGNATURE):
        return
    if not content:
        raise InvalidRequestError("empty_file", "file has 0 bytes")
    if content.startswith(OLE_SIGNATURE) and ENCRYPTED_STREAM_NAME in content:
        raise InvalidRequestError("encrypted_workbook", "file is password-protected")
    if content.startswith(OLE_SIGNATURE) or file_name.endswith(".xls"):
        raise InvalidRequestError("xls_file", "file is an .xls workbook, expected XLSX")
    if file_name.endswith((".csv", ".tsv", ".txt")):
        raise InvalidRequestError("csv_file", "file is delimited text, expected XLSX")
    raise UnsupportedFileError


def read_parts(archive: ZipFile) -> dict[str, bytes]:
    entries = [entry for entry in archive.infolist() if not UNUSED_PART.match(entry.filename)]
    if sum(entry.file_size for entry in entries) > MAX_EXPANDED_SIZE:
        raise WorkbookTooLargeError("expanded size in bytes", MAX_EXPANDED_SIZE)
    if any(entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED) for entry in entries):
        raise UnsupportedFileError
    # With a size, read() never decompresses more than the entry declares.
    return {entry.filename: archive.open(entry).read(entry.file_size) for entry in entries}


def require_bounded_fragments(parts: dict[str, bytes]) -> None:
    fragment_count = 0
    for part in parts.values():
        matches = islice(FRAGMENT_START.finditer(part), MAX_FRAGMENT_COUNT)
        offsets = [0, *(match.start() for match in matches)]
        fragment_count += len(offsets)
        if fragment_count > MAX_FRAGMENT_COUNT:
            raise WorkbookTooLargeError("count of rows and shared strings", MAX_FRAGMENT_COUNT)
        if any(end - start > MAX_FRAGMENT_SIZE for start, end in pairwise([*offsets, len(part)])):
            raise WorkbookTooLargeError("largest row or part in bytes", MAX_FRAGMENT_SIZE)
