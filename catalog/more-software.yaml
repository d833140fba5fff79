# Software, cloud services and creative tools.

# Work tools
atlassian.net: { name: Atlassian, hosts: 'atlassian.{net,com}', strip: atlOrigin }
bitbucket.org: { name: Bitbucket, strip: atlOrigin }
gitlab.com: { name: GitLab, strip: glm_source glm_content referrer_action nav_source }
hubspot.com:
  name: HubSpot website
  strip: hubs_content hubs_content-cta hubs_signup-url hubs_signup-cta hubs_post hubs_post-cta
salesforce.com: { name: Salesforce, subdomains: false, strip: nc }
zoho.com: { name: Zoho, strip: iref zsrc }
typeform.com: { name: Typeform, strip: typeform-source }
surveymonkey.com: { name: SurveyMonkey, strip: ut_source ut_source2 ut_source3 ut_ctatext }
make.com: { name: Make, strip: fromImt }
clickfunnels.com: { name: ClickFunnels, strip: aff_sub }
zoominfo.com: { name: ZoomInfo, strip: ch_source }
similarweb.com: { name: Similarweb, strip: from_ext }
semrush.com: { name: Semrush, strip: ref }
coderpad.io: { name: CoderPad, strip: cg_referrer }
3cx.com: { name: 3CX, strip: src }
wps.com: { name: WPS Office, subdomains: false, strip: from }
deepl.com: { name: DeepL, strip: cta }
languagetool.org: { name: LanguageTool, strip: matomo }
perplexity.ai: { name: Perplexity, strip: login-source login-new }
duck.ai: { name: Duck.ai, strip: origin }
feedspot.com: { name: Feedspot, strip: _src }

# Cloud and developer tools
builder.aws.com: { name: AWS Builder Center, strip: trk refid sc_ichannel sc_icampaign sc_iplace }
awsevents.com:
  name: AWS Events
  hosts: awsevents.com pages.awscloud.com
  strip: trk trkCampaign sc_channel
aboutamazon.com: { name: About Amazon, strip: asc_campaign asc_refurl asc_source }
oracle.com: { name: Oracle Blogs, hosts: blogs.oracle.com, strip: source pcode }
ibm.com: { name: IBM, subdomains: false, strip: lnk mhsrc mhq }
redhat.com: { name: Red Hat, strip: sc_cid extIdCarryOver }
cisco.com: { name: Cisco, strip: dtid ccid }
aliyun.com: { name: Alibaba Cloud, hosts: aliyun.com alibabacloud.com, strip: scm spm }
mongodb.com: { name: MongoDB, strip: tck }
elastic.co: { name: Elastic, subdomains: false, strip: ultron blade hulk gambit }
grafana.com: { name: Grafana Labs, strip: plcmt }
vercel.com:
  name: Vercel
  strip: >-
    sfmc_channel sfmc_activity_name sfmc_activity_id sfmc_journey_name sfmc_journey_id
    sfmc_asset_id
jetbrains.com: { name: JetBrains, hosts: www.jetbrains.com blog.jetbrains.com, strip: from }
browserstack.com: { name: BrowserStack, subdomains: false, strip: ref }
sonarsource.com: { name: Sonar, strip: tidelift }
sourceforge.net: { name: SourceForge, path: /projects/, strip: source position }
depot.dev: { name: Depot, path: /blog/, strip: ref }
umami.is: { name: Umami, subdomains: false, strip: ref }
hcaptcha.com: { name: hCaptcha, strip: ref }
shodan.io: { name: Shodan, strip: ref }
oxylabs.io: { name: Oxylabs, strip: transaction_id groupid }
wolfram.com: { name: Wolfram, strip: adref }
wolframalpha.com: { name: Wolfram Alpha, strip: adref }

# Hosting and websites
squarespace.com:
  name: Squarespace
  hosts: www.squarespace.com support.squarespace.com
  strip: campaign channel subchannel subcampaign source
wix.com: { name: Wix, strip: referralInfo }
blogger.com: { name: Blogger, strip: bpli }
contabo.com: { name: Contabo, strip: source }

# Browsers and apps
mozilla.org:
  name: Mozilla
  hosts: addons.mozilla.org support.mozilla.org www.mozilla.org
  strip: src redirect_source telemetry-client-id
firefox.com: { name: Firefox, subdomains: false, strip: redirect_source }
thunderbird.net: { name: Thunderbird, strip: src }
apkpure.com: { name: APKPure, strip: from }
coolapk.com: { name: Coolapk, strip: shareUid shareFrom }
raycast.com: { name: Raycast, strip: via }
parallels.com: { name: Parallels, strip: x-source }
cyberlink.com: { name: CyberLink, strip: affid }
wondershare.com: { name: Wondershare, strip: src }
4kdownload.com: { name: 4K Download, strip: source }
dvdfab.cn:
  name: DVDFab
  hosts: 'dvdfab.{cn,org}'
  strip: trackid c_ad c_app c_app_from c_bm c_dt c_sys c_ut
bluestacks.com: { name: BlueStacks, hosts: support.bluestacks.com, strip: install_id client_ver }

# Design and stock media
adobe.com:
  name: Adobe
  hosts: www.adobe.com helpx.adobe.com
  strip: trackingid sdid mv mv2 promoid
autodesk.com: { name: Autodesk, strip: mktvar002 }
sketch.com: { name: Sketch, strip: ref }
flixier.com: { name: Flixier, strip: fx_source fx_medium fx_campaign }
shutterstock.com: { name: Shutterstock, strip: src trackingId }
flaticon.com: { name: Flaticon, strip: origin }
pond5.com: { name: Pond5, strip: dd_referrer }
kitbash3d.com: { name: KitBash3D, strip: campaign_id ad_id }
behance.net: { name: Behance, strip: tracking_source }
