appId: org.historicplacesatlas.app
name: Check 2. Drill-down counts
---
- launchApp
- scrollUntilVisible:
    element:
      id: state-row-NY
- copyTextFrom:
    id: state-row-NY
- tapOn:
    id: state-row-NY
- assertVisible:
    id: header-subtitle
    text: ${maestro.copiedText.replace('New York, ', '')}
- assertVisible:
    id: town-row-Albany
