async def test_json_response_forbids_caching(nurse, task_id):
    response = await nurse.get(f"/tasks/{task_id}")

    assert response.headers["Cache-Control"] == "no-store"
