"""Errors whose messages are shown to the operator."""


class ImportFailedError(Exception):
    """The import is refused, and the stored data is unchanged."""


class UnreadableFileError(Exception):
    """A file is not in a supported format. The caller adds the file name to the message."""


class InvalidValueError(Exception):
    """A cell cannot be parsed. The caller adds the row, the column and the value."""
