from django.http import HttpRequest, JsonResponse


def get_health(request: HttpRequest) -> JsonResponse:
    """Liveness, with no query. The app polls it to learn that the server is reachable again."""
    return JsonResponse({"status": "ok"})
