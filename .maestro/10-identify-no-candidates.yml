appId: org.historicplacesatlas.app
name: Check 10. Identify with no candidates
---
- launchApp:
    clearState: true
    permissions:
      camera: allow
      location: allow
# The middle of Lake Michigan. Stand the phone upright.
- setLocation:
    latitude: 43.5
    longitude: -87.1
- tapOn:
    id: tab-identify
- tapOn:
    id: identify
    enabled: true
- assertVisible: No listed places in that direction
