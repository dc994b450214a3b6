from linnet.extensions import limiter


def exhaust_rate_limit(limit, key):
    limiter.limiter.hit(limit.rate, limit.name, str(key), cost=limit.rate.amount)
