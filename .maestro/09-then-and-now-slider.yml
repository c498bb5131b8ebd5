# Check 9. Then & Now slider. Needs a connection, and a saved key.
appId: org.historicplacesatlas.app
---
- launchApp:
    permissions:
      camera: allow
- openLink: historicplaces://place/66000869/then-and-now
- extendedWaitUntil:
    visible:
      id: photo-fit
    timeout: 120000
- tapOn:
    id: opacity-slider
- assertVisible: 'Photo at 50%'
- tapOn:
    id: compare
- extendedWaitUntil:
    visible:
      id: comparison-gone
    timeout: 120000
- scrollUntilVisible:
    element:
      id: comparison-survives
- scrollUntilVisible:
    element:
      id: comparison-lookFor
