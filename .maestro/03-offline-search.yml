appId: org.historicplacesatlas.app
name: Check 3. Offline search
onFlowComplete:
  - setAirplaneMode: disabled
---
- setAirplaneMode: enabled
- launchApp:
    clearState: true
- tapOn:
    id: tab-search
- tapOn:
    id: search-field
- inputText: 709 Chestnut Street
- assertVisible:
    id: place-row-68000054
- assertVisible: '.*St. Louis, Missouri.*'
