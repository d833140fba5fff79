# Keys that are never functional, removed on every site.

global/utm:
  name: Strip UTM
  strip: utm_*
  anonymous: true
  except:
    - { hosts: transfernow.net, path: '/(?:[a-z]{2}/)?(?:dltransfer|cld|bld)' }
  example: https://shop.example/item?id=5&utm_source=mail&utm_medium=email

global/facebook:
  name: Facebook click ID
  strip: fbclid
  anonymous: true
