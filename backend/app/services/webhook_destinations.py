"""Which addresses a webhook may reach, so that a URL cannot target the server's own network."""

import asyncio
import socket
from collections.abc import Awaitable, Callable
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

IpAddress = IPv4Address | IPv6Address
HostResolver = Callable[[str], Awaitable[list[IpAddress]]]
# Takes the URL's scheme and one of its addresses, or None for a host name not yet resolved.
DestinationPolicy = Callable[[str, IpAddress | None], bool]

# Site-local addresses, and the ranges that embed an IPv4 address. Some of them pass is_global.
INTERNAL_IPV6_NETWORKS = [
    ip_network(prefix)
    for prefix in ("fec0::/10", "::/96", "::ffff:0:0/96", "64:ff9b::/32", "2002::/16")
]


def is_public_https(scheme: str, address: IpAddress | None) -> bool:
    return scheme == "https" and (address is None or is_public_address(address))


def is_public_address(address: IpAddress) -> bool:
    is_internal_ipv6 = any(address in network for network in INTERNAL_IPV6_NETWORKS)
    return address.is_global and not address.is_multicast and not is_internal_ipv6


def parse_literal_address(host: str) -> IpAddress | None:
    try:
        return ip_address(host)
    except ValueError:
        return None


async def resolve_host(host: str) -> list[IpAddress]:
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [ip_address(socket_address[0]) for *_, socket_address in records]
