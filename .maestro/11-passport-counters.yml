appId: org.historicplacesatlas.app
name: Check 11. Passport counters
---
- launchApp:
    clearState: true
- openLink: historicplaces://place/66000884
- tapOn:
    id: mark-visited
- assertVisible:
    id: open-visit
- tapOn:
    id: back
- openLink: historicplaces://place/79001603
- tapOn:
    id: mark-visited
- assertVisible:
    id: open-visit
- tapOn:
    id: back
- tapOn:
    id: tab-passport
- assertVisible: 2 places visited
- assertVisible: 2 styles met
- tapOn:
    id: visit-row-79001603
- scrollUntilVisible:
    element:
      id: delete-visit
- tapOn:
    id: delete-visit
- tapOn:
    id: confirm
- assertVisible: 1 place visited
- assertVisible: 1 style met
