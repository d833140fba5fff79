# Keys that are never functional, removed on every site.
# A chain has 20 steps, so the keys are grouped into few rules.

# Publications use their own domains, so a Substack post is recognized by a key that only
# Substack sets. This rule comes first because it reads the UTM keys.
global/substack:
  name: Substack on a custom domain
  path: '/p/[^/?#]+(?:/comments?(?:/\d+)?)?\?(?:[^#]*&)?(?:isFreemail=|triedRedirect=|showWelcomeOnShare=|utm_source=substack|utm_campaign=post(?:&|$))'
  strip: r publication_id post_id isFreemail triedRedirect showWelcomeOnShare triggerShare
  example: https://newsletter.example/p/spring-reading?r=2kx9f&showWelcomeOnShare=false

global/utm:
  name: Strip UTM
  strip: utm_*
  anonymous: true
  except:
    # An archive's query is part of the archived address.
    - &archives
      hosts: >-
        web.archive.org archive.{today,ph,is,li,md,vn,fo} wayback.archive-it.org
        megalodon.jp gyo.tc warp.ndl.go.jp
    # These sites read UTM keys as download keys or sign-in state.
    - { hosts: transfernow.net, path: '/(?:[a-z]{2}/[a-z]|dltransfer|cld|bld)' }
    - { hosts: sendgb.com, path: '/(?:[a-z]{2}/|upload|download)' }
    - { hosts: uploadnow.io, path: '/(?:[a-z]{2}/)?share' }
    - { hosts: app.plex.tv, path: /auth }
    # These redirectors fail without their UTM keys.
    - { hosts: redirects.tradedoubler.com rd.bizrate.com reddit.app.link }
    - { path: '/r/\?id=' }
  example: https://shop.example/item?id=5&utm_source=mail&utm_medium=email

global/facebook:
  name: Facebook click ID
  strip: >-
    fbclid fbadid fbc_id fb_action_ids fb_action_types fb_ref fb_source action_object_map
    action_type_map action_ref_map mibextid sfnsn igshid
  anonymous: true
  except: [*archives]
  example: https://news.example/story?id=42&fbclid=IwAR2xK9mQ7pLw

global/google:
  name: Google Ads and Analytics
  strip: >-
    gclid gclsrc dclid gbraid wbraid gad_source gad_campaignid srsltid _ga _gl _gac ga_source
    ga_medium ga_campaign ga_term ga_content ga_place usqp amp_gsa amp_js_v
  anonymous: true
  except: [*archives]
  example: https://shop.example/item?id=5&gad_source=1&gclid=Cj0KCQiA2oW3BhC

global/amp:
  name: AMP viewer state
  path: '/[^#]*#(?:.*&)?(?:amp_tf|aoh|ampshare)='
  strip: amp_tf amp_ct amp_agsa aoh ampshare referrer csi
  anonymous: true
  except: [*archives]
  example: https://news.example/story#aoh=17365000001234&referrer=https%3A%2F%2Fwww.google.com

global/ad-clicks:
  name: Ad click IDs
  strip: >-
    msclkid twclid ttclid li_fat_id rdt_cid ScCid epik qclid yclid ysclid ymclid yadclid
    rb_clickid tgclid tblci dicbo ob_click_id obOrigUrl ndclid vmcid syclid cto_pld rtbhc
    bd_vid gdt_vid qz_gdt ldtag_cl yj_r _ly_c _ly_r NaPm n_media n_query n_rank n_ad_group
    n_ad n_keyword_id n_keyword n_campaign_type n_ad_group_type n_match wickedid
    unicorn_click_id ko_click_id rtkcid hsa_* tw_source tw_adid tw_campaign tw_kwdid ef_id
    s_kwcid mkwid pcrid cq_src cq_cmp cq_con cq_med cq_net cq_plac cq_plt cq_term
  anonymous: true
  except: [*archives]
  example: https://shop.example/item?id=5&msclkid=7f3a91c2e0b44d58

global/campaigns:
  name: Campaign tags
  strip: >-
    mtm_* matomo_* piwik_* pk_campaign pk_cpn pk_source pk_medium pk_content pk_keyword pk_kwd
    pk_cid pk_vid itm_source itm_medium itm_campaign itm_content itm_term otm_source otm_medium
    otm_campaign otm_content stm_source stm_medium stm_campaign int_source int_medium
    int_campaign int_content int_term hmb_source hmb_medium hmb_campaign at_campaign
    at_campaign_type at_medium at_format at_creation at_variant at_platform at_channel
    at_emailtype at_link at_link_* at_ptr_* at_custom* at_recipient_* at_send_date xtor
    ns_campaign ns_mchannel ns_source ns_linkname ns_fee wt_mc wt_zmc wt.mc_id wt.mc_ev wt.srch
    wt.tsrc cm_mmc* cm_ven cm_cat cm_pla cm_ite s_cid intcmp extcmp _openstat
  anonymous: true
  except: [*archives]
  example: https://news.example/story?page=2&mtm_campaign=spring&mtm_source=newsletter

global/visitor-ids:
  name: Visitor and referrer IDs
  strip: >-
    adobe_mc adobe_mc_ref adobe_mc_sdid guccounter guce_referrer guce_referrer_sig
    __twitter_impression Echobox soc_src soc_trk sr_share hootPostID hss_channel
    spot_im_redirect_source cx_testId cx_testVariant cx_artPos cx_experienceId
    cx_experienceActionId
  anonymous: true
  except: [*archives]
  example: https://news.example/story?guccounter=1&guce_referrer=aHR0cHM6Ly90LmNvLw

global/mailchimp:
  name: Mailchimp
  strip: mc_cid mc_eid mc_tc
  except: [*archives]
  example: https://shop.example/sale?mc_cid=4f2a9c81d3&mc_eid=b71e05a6c9

global/hubspot:
  name: HubSpot
  strip: _hsenc _hsmi __hstc __hssc __hsfp hsCtaTracking hsCtaAttrib
  except: [*archives]
  example: https://blog.example/guide?_hsenc=p2ANqtz-8Kx9mQ&_hsmi=291847365

global/email:
  name: Email recipient IDs
  strip: >-
    mkt_tok _kx _ke ck_subscriber_id _bhlid ml_subscriber ml_subscriber_hash vero_id vero_conv
    oly_anon_id oly_enc_id __s vgo_ee omnisendContactID bsft_* dm_i bbeml sfmc_id sfmc_sub
    sfmc_activityid et_rid et_cid spMailingID spUserID spJobID spReportId elq elqTrack
    elqTrackId elqCampaignId elqaid elqat elqak elqah elqcst elqcsid _cldee _clde trk_contact
    trk_msg trk_module trk_sid _bta_tid _bta_c sc_src sc_eh sc_lid sc_llid sc_uid sc_customer
    ss_source ss_campaign_id ss_campaign_name ss_campaign_sent_date ss_email_id lctg
    nr_email_referer sap-outbound-id mindbox-click-id mindbox-message-key oft_id oft_k oft_lk
    oft_d oft_c oft_ck oft_ids oft_sk sms_click sms_source sms_uph
  except:
    - *archives
    # Eloqua's redirector and web view look the message up by these keys.
    - { path: '/e/(?:er|es|u)(?:\.aspx)?\?' }
  example: https://shop.example/sale?mkt_tok=NzQ1LUtYOS0xMjMAAAGR

global/affiliate:
  name: Affiliate click IDs
  strip: >-
    irclickid irgwc afsrc ir_campaignid ir_adid ir_partnerid iradid irpid irmpname clickid
    cjevent cjdata awc sv1 sv_campaign_id sv_affiliate_id sscid ranMID ranEAID ranSiteID
    ranPublisherID ranLinkID ranLinkTypeID tduid zanpid wgu wgexpiry admitad_uid tagtag_uid
    pjclid cnxclid rfsn vc_lpp
  except:
    - *archives
    # These sites need the click ID to redirect or to sell a ticket.
    - { hosts: tradedoubler.com converti.se bywiola.com tix.axs.com }
    - { hosts: booklive.jp, path: /vcentry/ }
  example: https://shop.example/item?id=5&irclickid=Wq3zXk9mQxyPT&irgwc=1

global/app-attribution:
  name: App install attribution
  strip: >-
    _branch_match_id _branch_referrer af_siteid af_sub_siteid af_c_id af_ad af_ad_id af_ad_type
    af_adset af_adset_id af_channel af_prt af_click_lookback af_reengagement_window
    is_retargeting adj_campaign adj_adgroup adj_creative adjust_campaign adjust_adgroup
    adjust_creative gps_adid ym_tracking_id
  except: [*archives]
  example: https://app.example/offer?id=7&_branch_match_id=1286530419872345601

global/shopify:
  name: Shopify product link
  path: '/(?:[^/?#]+/){0,3}products/'
  strip: _pos _sid _ss _psq _fid _v pr_prod_strat pr_rec_id pr_rec_pid pr_ref_pid pr_seq
  except: [*archives]
  example: https://shop.example/products/linen-shirt?variant=41234567&_pos=3&_sid=9f2c41e07&_ss=r
