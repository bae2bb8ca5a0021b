def build_scores(**overrides):
    return {"quality": 4, "punctuality": 4, "teamwork": 4, "initiative": 4, **overrides}


async def evaluate_user(evaluator, user, *, period="2026-Q4", comment="", **scores):
    values = {"staffId": user.id, "period": period, "comment": comment}
    return await evaluator.post("/evaluations", json=values | {"scores": build_scores(**scores)})
