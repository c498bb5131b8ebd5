# Run after check 7, on Android: Maestro cannot set airplane mode on iOS.
appId: org.historicplacesatlas.app
name: Check 8. Cached report
onFlowComplete:
  - setAirplaneMode: disabled
---
- setAirplaneMode: enabled
- launchApp
- openLink: historicplaces://place/66000523/guide/events
- assertVisible:
    id: claim-fact
- assertNotVisible:
    id: guide-progress
