"""Prints the PyPI requirements of the integrations that the test instance loads.

Home Assistant installs these at startup, which is impossible without a network.
"""

import json
from pathlib import Path

from homeassistant import bootstrap

COMPONENTS_DIRECTORY = Path(bootstrap.__file__).parent / "components"

# The demo has no entity in these domains, and Home Assistant starts without them.
UNUSED_DOMAINS = {"infrared", "radio_frequency"}

pending_domains = {"demo", "calendar", "sun", *bootstrap.DEFAULT_INTEGRATIONS} - UNUSED_DOMAINS
visited_domains = set()
requirements = set()

while pending_domains:
    domain = pending_domains.pop()
    visited_domains.add(domain)
    manifest = json.loads((COMPONENTS_DIRECTORY / domain / "manifest.json").read_text())
    requirements.update(manifest.get("requirements", []))
    dependencies = manifest.get("dependencies", []) + manifest.get("after_dependencies", [])
    pending_domains.update(set(dependencies) - visited_domains)

print("\n".join(sorted(requirements)))
