appId: org.historicplacesatlas.app
name: Check 12. Camera denied
---
- launchApp:
    clearState: true
    permissions:
      camera: deny
- tapOn:
    id: tab-identify
# Android reports a refusal only once the app has asked.
- runFlow:
    when:
      visible:
        id: start-camera
    commands:
      - tapOn:
          id: start-camera
      - tapOn:
          text: Don.t allow
          optional: true
- assertVisible: Camera access is turned off
- assertVisible:
    id: open-system-settings
