appId: org.historicplacesatlas.app
name: Check 1. Offline start
---
- setAirplaneMode: enabled
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible:
      id: state-row-AL
    timeout: 20000
- assertVisible:
    id: header-subtitle
    text: '[0-9,]+ places on the National Register'
