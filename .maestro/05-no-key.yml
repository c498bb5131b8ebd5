appId: org.historicplacesatlas.app
name: Check 5. No key
---
- launchApp:
    clearState: true
    clearKeychain: true
- openLink: historicplaces://place/66000523/guide
- assertVisible: Add your key in Settings to use the guide
- tapOn:
    id: guide-tab-events
- assertVisible: Add your key in Settings to use the guide
