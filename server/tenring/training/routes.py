from tenring.training.attendance import routes as attendance
from tenring.training.drills import routes as drills
from tenring.training.groups import routes as groups
from tenring.training.practice import routes as practice

blueprints = [attendance.blueprint, drills.blueprint, groups.blueprint, practice.blueprint]
