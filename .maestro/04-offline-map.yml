appId: org.historicplacesatlas.app
name: Check 4. Offline map
onFlowComplete:
  - setAirplaneMode: disabled
---
- setAirplaneMode: enabled
- launchApp:
    clearState: true
- tapOn:
    id: tab-map
- assertVisible:
    id: map-cluster
- openLink: historicplaces://map/show?place=66000523
- tapOn:
    id: map-card-close
- tapOn:
    id: map-pin-66000523
- tapOn:
    id: map-card
- assertVisible: Brooklyn Bridge
