"""One JSON object per line on standard output, for this package and its libraries alike."""

import logging
import sys
from traceback import extract_tb

import structlog
from structlog.typing import ExcInfo, Processor


def describe_exception(exc_info: ExcInfo) -> str:
    """Give the type and the stack, without the message, which can quote a row or a request."""
    error_type, _, traceback = exc_info
    frames = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in extract_tb(traceback)]
    return "\n".join([error_type.__name__, *frames])


def configure_logging(level: int = logging.INFO) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper("iso"),
        structlog.processors.ExceptionRenderer(describe_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        [*processors, renderer], wrapper_class=structlog.make_filtering_bound_logger(level)
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(renderer, foreign_pre_chain=processors)
    )
    # Below WARNING, httpx logs each webhook's URL.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    logging.getLogger("uvicorn.access").disabled = True
