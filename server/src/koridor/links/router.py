from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from koridor.http.dependencies import ContextDep
from koridor.links.page import RESPONSE_HEADERS, choose_language, render_open_page

router = APIRouter(include_in_schema=False)


@router.get("/open/{path:path}")
async def get_open_page(context: ContextDep, request: Request, path: str) -> HTMLResponse:
    page = render_open_page(
        context.settings,
        path=path,
        query=request.url.query,
        language=choose_language(request.headers.get("Accept-Language", "")),
    )
    return HTMLResponse(page, headers=RESPONSE_HEADERS)
