# Security, VPN and private mail products.

proton.me: { name: Proton, strip: ref url_id phfp }
protonvpn.com: { name: Proton VPN, strip: ref url_id phfp }
tuta.com: { name: Tuta, hosts: tuta.com tutanota.com, strip: t-src }
fastmail.com: { name: Fastmail, strip: pscd ps_partner_key ps_xid gsxid gspk }
startmail.com: { name: StartMail, strip: ref }
simplelogin.io: { name: SimpleLogin, strip: slref }
bitwarden.com: { name: Bitwarden, strip: ref }
roboform.com: { name: RoboForm, strip: affid }
nordvpn.com: { name: NordVPN, strip: data1 }
expressvpn.com: { name: ExpressVPN, strip: xvcid shareid a_aid }
surfshark.com: { name: Surfshark, strip: rdr_refr aff_id transaction_id }
cyberghostvpn.com: { name: CyberGhost, strip: aff_id aff_sub media_source }
windscribe.com: { name: Windscribe, strip: pcpid }
tunnelbear.com: { name: TunnelBear, strip: ref_id }
strongvpn.com: { name: StrongVPN, strip: tr_aid }
airvpn.org: { name: AirVPN, strip: referred_by }
hotspotshield.com: { name: Hotspot Shield, strip: hotid hoaid hoan hooid hoas hoaci }
adguard.com:
  name: AdGuard
  hosts: 'adguard.{com,info} adguard-vpn.com adguard-dns.io'
  strip: aid clid
controld.com: { name: Control D, strip: cid }
incogni.com: { name: Incogni, strip: transaction_id affiliate_id aff_sub }
norton.com:
  name: Norton
  strip: >-
    om_ext_cid fermat_channel fermat_adid fb_ad fb_adid fb_adset fb_campaign fb_campaignid inid
mcafee.com: { name: McAfee, strip: csrc cctype ccstype ccoe ccoel2 msockid }
malwarebytes.com:
  name: Malwarebytes
  strip: x-source ADDITIONAL_x-source x-affid ADDITIONAL_AFFID
kaspersky.com: { name: Kaspersky, hosts: 'kaspersky.{com,co.uk,de,fr,ru}', strip: icid }
bitdefender.com: { name: Bitdefender, strip: cid icid }
avira.com: { name: Avira, strip: track }
eset.com: { name: ESET, strip: ref }
emsisoft.com: { name: Emsisoft, strip: ref }
comodo.com: { name: Comodo, strip: track af key5sk1 }
wizcase.com: { name: WizCase, strip: pageview_id clickout_id }
