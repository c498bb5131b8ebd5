# Needs a connection: the made-up key goes to the real provider, which refuses it.
appId: org.historicplacesatlas.app
name: Check 6. Invalid key
---
- launchApp:
    clearState: true
- tapOn:
    id: open-settings
- tapOn:
    id: key-field
- inputText: sk-ant-made-up-0000
- tapOn:
    id: save-key
- hideKeyboard
- tapOn:
    id: test-key
- assertVisible: Key was refused
- tapOn:
    id: back
- tapOn:
    id: open-settings
- assertVisible: Key was refused
