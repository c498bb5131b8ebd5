# Needs a connection, and pays for one view: maestro test -e AI_KEY=<an Anthropic key>
appId: org.historicplacesatlas.app
name: Check 7. Guide formatting
---
- launchApp:
    clearState: true
    clearKeychain: true
- tapOn:
    id: open-settings
- tapOn:
    id: key-field
- inputText: ${AI_KEY}
- tapOn:
    id: save-key
- openLink: historicplaces://place/66000523/guide/events
- extendedWaitUntil:
    visible:
      id: claim-fact
    timeout: 300000
- scrollUntilVisible:
    element:
      id: claim-inference
- scrollUntilVisible:
    element:
      id: claim-question
- tapOn:
    id: citation-chip
- assertVisible: .*(nps|archives|loc|amazonaws)\.(gov|com).*
